import { QUIET_MODULES } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { RADIUS } from '../../context/theme';

/** Black on white in every theme, since many scanners cannot read the reverse. */
export default function ShareCode({ code: { matrix }, size }) {
  const { t } = useTranslation();
  const modules = matrix.length;
  // Eighths of a point keep the thousands of numbers in the path short.
  const drawnSize = (modules * Math.floor((8 * size) / (modules + 2 * QUIET_MODULES))) / 8;
  return (
    <View
      accessible
      role="img"
      aria-label={t('share.codeLabel')}
      style={[styles.paper, { width: size, height: size }]}
    >
      {/* `matrix` comes from our patch of the library. */}
      <QRCode matrix={matrix} size={drawnSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: 'white',
  },
});
