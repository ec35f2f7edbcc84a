import { Stack } from './layout';
import { Line } from './Line';
import { Sheet } from './Sheet';

/** A short list of actions, each `{ icon, title, onPress }`. Choosing one closes it. */
export function MenuSheet({ title, actions, onClose, children }) {
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <Stack gap="none">
        {actions.filter(Boolean).map(({ onPress, ...action }) => (
          <Line
            key={action.title}
            {...action}
            onPress={() => {
              onClose();
              return onPress();
            }}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
