import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

const standIns = {
  regex: '(^|/)(dev|test)(/|$)',
  message: 'Shipped code never imports dev/ or test/; an entry point hands stand-ins in.',
};
const barrels = {
  regex: '^(lucide-react-native|date-fns|@expo-google-fonts/[^/]+)$',
  allowTypeImports: true,
  message: 'Import icons, fonts and date functions one by one; the barrel bloats the bundle.',
};
const upward = (layers) => ({
  regex: `^(\\.\\./)+(${layers})/`,
  message: 'Imports run one way: routes, components, features, lib, shared.',
});
const plumbing = {
  regex: '^(drizzle-orm|axios|expo-sqlite|expo-file-system)|/lib/db/|Sql$',
  allowTypeImports: true,
  message: 'A component draws; SQL, requests and files belong to a feature.',
};
const platforms = { regex: '^(node:|react|expo)', message: 'Shared code runs on both sides.' };

const forbid = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [standIns, barrels, ...patterns] }] },
});

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/test-results/', '**/android/', '**/ios/']),
  expo,
  {
    settings: { react: { version: '19.2' } },
    // tsc already checks what these rules check, and they are the slowest of the set.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  forbid(['apps/**']),
  forbid(['packages/**'], platforms),
  forbid(['apps/mobile/src/components/**'], plumbing),
  forbid(['apps/mobile/src/features/**'], upward('components')),
  forbid(['apps/mobile/src/lib/**'], upward('components|features|store')),
  {
    files: ['apps/mobile/{app,src}/**'],
    ignores: ['apps/mobile/src/theme/**', ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours come from the theme.',
        },
      ],
    },
  },
]);
