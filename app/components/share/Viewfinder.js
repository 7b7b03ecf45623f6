import { CameraView } from 'expo-camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { GAP, RADIUS, THEMES, ThemeContext } from '../../context/theme';
import { textOfCode } from '../../util/camera';
import IconButton from '../ui/IconButton';
import Text from '../ui/Text';

const ONLY_QR = { barcodeTypes: ['qr'] };
const SHADE = 'rgba(0, 0, 0, 0.6)';

/** `onCode` is called again and again while a code is in view. A browser keeps the first given. */
export default function Viewfinder({ onCode, onBroken }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [isTorchOn, setTorchOn] = useState(false);
  const side = Math.min(width * 0.75, height * 0.4);
  return (
    <ThemeContext value={THEMES.dark}>
      <View style={styles.view}>
        <CameraView
          facing="back"
          enableTorch={isTorchOn}
          barcodeScannerSettings={ONLY_QR}
          onBarcodeScanned={(code) => onCode(textOfCode(code))}
          onMountError={onBroken}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.shade} />
        <View style={styles.middle}>
          <View style={styles.shade} />
          <View style={[styles.frame, { width: side, height: side }]} />
          <View style={styles.shade} />
        </View>
        <View style={[styles.shade, styles.below]}>
          <Text center>{t('share.scan.hint')}</Text>
          <IconButton
            role="switch"
            aria-checked={isTorchOn}
            icon={isTorchOn ? Flashlight : FlashlightOff}
            label={t('share.scan.torch')}
            color={isTorchOn ? 'onInverse' : 'onBackground'}
            onPress={() => setTorchOn(!isTorchOn)}
            style={[styles.torch, isTorchOn && styles.lit]}
          />
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden', backgroundColor: 'black' },
  shade: { flexGrow: 1, backgroundColor: SHADE },
  middle: { flexDirection: 'row', flexShrink: 1 },
  frame: { maxHeight: '100%', borderWidth: 3, borderRadius: RADIUS / 2, borderColor: 'white' },
  below: { flexGrow: 0.5, alignItems: 'center', gap: GAP, padding: GAP },
  torch: { width: 56, height: 56, borderRadius: 28, backgroundColor: 'rgba(255, 255, 255, 0.2)' },
  lit: { backgroundColor: 'white' },
});
