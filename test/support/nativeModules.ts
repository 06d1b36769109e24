// Lets the app's features load under Node. The screens' own tests run on jest-expo instead.
import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';

vi.mock('expo-crypto', () => ({ randomUUID }));
vi.mock('react-native', () => ({}));
vi.mock('expo-document-picker', () => ({}));
vi.mock('expo-image-picker', () => ({}));
vi.mock('expo-image-manipulator', () => ({}));
