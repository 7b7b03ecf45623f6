import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';

export const SOURCES = [
  { value: 'camera', icon: Camera, labelKey: 'photo.take' },
  { value: 'library', icon: Images, labelKey: 'photo.choose' },
];
