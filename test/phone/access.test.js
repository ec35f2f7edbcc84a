import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { Linking, ScrollView, StyleSheet, TextInput } from 'react-native';
import { confirm } from '../../src/shared/ui';
import { useFocusInView } from '../../src/shared/ui/keep-focus-in-view';
import { demo, launch, tap } from './support/launch';

test('a screen reader reaches only the top sheet, and its escape gesture closes it', async () => {
  await launch();
  await tap('Reports');
  await tap('Export PDF');
  await screen.findByText('Share PDF');
  await waitFor(() => expect(screen.queryByText('Settings')).toBeNull());

  act(() => void confirm({ title: 'Over it', action: 'Go on' }));
  const over = await screen.findByText('Go on');
  await waitFor(() => expect(screen.queryByText('Share PDF')).toBeNull());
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

  test('it scrolls until the whole of the field being typed in shows', async () => {
    await launch();
    await tap('Settings');
    await tap('Building details');
    await waitFor(() => screen.UNSAFE_getAllByProps({ multiline: true }));
    const page = screen.UNSAFE_getAllByType(ScrollView).findLast((one) => one.props.onLayout);
    Object.assign(page.instance, shortened(true));
    focus(endingAt(700));
    page.props.onLayout();
    expect(page.instance.scrollTo.mock.calls).toEqual([[{ y: 30 + 300 + 12 }]]);
  });

  test.each([
    ['that shows already', 380, true],
    ['of a sheet over it', 700, false],
  ])('it stays still for a field %s', (_, bottom, holdsField) => {
    const { ref, onLayout } = renderHook(useFocusInView).result.current;
    ref.current = shortened(holdsField);
    focus(endingAt(bottom));
    onLayout();
    expect(ref.current.scrollTo).not.toHaveBeenCalled();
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
