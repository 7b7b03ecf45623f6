import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'react-native-uuid/dist/v4';

// Not `randomUUID`, which browsers withhold from a page served over plain HTTP.
export const newId = () => v4({ random: Array.from(getRandomBytes(16)) });
