import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking, ScrollView, StyleSheet, TextInput } from 'react-native';
import { FormatContext } from '../../src/shared/i18n';
import { goWhenReady } from '../../src/shared/session/destination';
import { confirm } from '../../src/shared/ui';
import { Input } from '../../src/shared/ui/Field';
import { keepFocusInView } from '../../src/shared/ui/keep-focus-in-view';
import { demo, launch, tap } from './support/launch';

test('a screen reader reaches only the top sheet, and its escape gesture closes it', async () => {
  await launch();
  await tap('Reports');
  fireEvent.press(await screen.findByLabelText('Export PDF'));
  await screen.findByText('Share PDF');
  await waitFor(() => expect(screen.queryByText('Settings')).toBeNull());

  act(() => void confirm({ title: 'Over it', action: 'Go on' }));
  const over = await screen.findByText('Go on');
  await waitFor(() => expect(screen.queryByText('Share PDF')).toBeNull());
  // ViewShadowNode.cpp would otherwise flatten the view away, and its gesture with it.
  for (const { props } of screen.UNSAFE_getAllByProps({ role: 'dialog' }))
    expect(props.collapsable).toBe(false);
  fireEvent(over, 'accessibilityEscape');
  fireEvent(await screen.findByText('Share PDF'), 'accessibilityEscape');
  expect(await screen.findByText('Settings')).toBeOnTheScreen();
});

// RCTTextInputComponentView.mm gives a number pad a button that ends editing only if it has a label.
test("the iPhone's decimal pad has a button that closes it", async () => {
  await launch();
  await tap('New expense');
  expect((await screen.findByLabelText('Amount')).props).toMatchObject({
    inputMode: 'decimal',
    inputAccessoryViewButtonLabel: 'Done',
  });
});

test('that button is the return key, so in a column of figures it does not say "Done"', () => {
  render(
    <FormatContext value={{ t: (key) => key }}>
      <Input label="Reading" enterKeyHint="next" />
    </FormatContext>,
  );
  expect(screen.getByLabelText('Reading')).toHaveProp(
    'inputAccessoryViewButtonLabel',
    'common.continue',
  );
});

describe('when the keyboard shortens a form', () => {
  const endingAt = (bottom) => ({ getBoundingClientRect: () => ({ bottom }) });
  const shortened = (holdsField) => ({
    ...endingAt(400),
    scrollTop: 30,
    contains: () => holdsField,
    scrollTo: jest.fn(),
  });
  const focus = (field) =>
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(field);

  test.each([
    ['a page', ['Tabs', { screen: 'Preferences' }], 'Building details'],
    ['a list', ['AddUnits'], 'Paste or import a list'],
  ])('%s scrolls until the whole of the field being typed in shows', async (_, route, button) => {
    await launch();
    goWhenReady({ route });
    await tap(button);
    await waitFor(() => screen.UNSAFE_getAllByProps({ multiline: true }));
    const holder = screen
      .UNSAFE_getAllByType(ScrollView)
      .findLast((one) => one.findAllByProps({ multiline: true }).length > 0);
    const view = shortened(true);
    focus(endingAt(700));
    holder.props.onLayout({ currentTarget: view });
    expect(view.scrollTo.mock.calls).toEqual([[{ y: 30 + 300 + 12 }]]);
  });

  test.each([
    ['that shows already', 380, true],
    ['of a sheet over it', 700, false],
  ])('it stays still for a field %s', (_, bottom, holdsField) => {
    const view = shortened(holdsField);
    focus(endingAt(bottom));
    keepFocusInView({ currentTarget: view });
    expect(view.scrollTo).not.toHaveBeenCalled();
  });
});

test("the text size in Settings enlarges text, and with the system's never past double", async () => {
  await launch();
  await tap('Settings');
  await tap('Large');
  const label = () => screen.getByText('Text size');
  await waitFor(() =>
    expect(StyleSheet.flatten(label().props.style).fontSize).toBeCloseTo(14 * 1.2),
  );
  expect(label().props.maxFontSizeMultiplier * 1.2).toBeCloseTo(2);
});

test('Settings leads to the privacy page, in the language in use', async () => {
  await launch();
  await tap('Settings');
  await tap('Privacy policy');
  expect(Linking.openURL).toHaveBeenCalledWith(`${demo.url}/privacy?locale=en`);
});
