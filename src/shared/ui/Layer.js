import { View } from 'react-native';

/** A view that stays drawn while it is `covered`. */
export const Layer = ({ covered, style, children }) => (
  <View
    collapsable={false}
    aria-hidden={covered}
    style={[style, { pointerEvents: covered ? 'none' : 'auto' }]}
  >
    {children}
  </View>
);
