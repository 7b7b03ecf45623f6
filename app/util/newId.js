import { getRandomBytes } from 'expo-crypto';
import uuid from 'react-native-uuid';

// Not `randomUUID`, which browsers withhold from a page served over plain HTTP.
export const newId = () => uuid.v4({ random: Array.from(getRandomBytes(16)) });
