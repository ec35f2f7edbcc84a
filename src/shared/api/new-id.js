import { getRandomBytes } from 'expo-crypto';
import { v7 } from 'uuid';

// Hermes has no global crypto for uuid to draw on.
export const newId = () => v7({ random: getRandomBytes(16) });
