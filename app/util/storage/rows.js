export { default as rows } from '@react-native-async-storage/async-storage';
