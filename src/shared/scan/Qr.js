import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useFormat } from '../i18n';
import { radius, space, themed, useColors } from '../theme';

/** Dark on white in either theme, since that is what cameras read. */
export function Qr({ value }) {
  const { ink, paper } = useColors();
  return (
    <View role="img" aria-label={useFormat().t('receipts.qr')} style={useStyles().margin}>
      <QRCode value={value} size={164} color={ink} backgroundColor={paper} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  margin: {
    alignSelf: 'center',
    padding: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.paper,
  },
}));
