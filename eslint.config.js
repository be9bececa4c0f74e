const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

const WEAK_RANDOM = {
  name: "expo-crypto",
  importNames: ["getRandomBytes"],
  message: "It falls back to Math.random in development. Use getRandomValues.",
};

const NOT_IN_HERMES = [
  "MemberExpression[object.name='Intl']:not([property.name=/^(NumberFormat|DateTimeFormat)$/])",
  "MemberExpression[property.name=/^(formatToParts|formatRange|toSorted|groupBy|subtle)$/]",
].map((selector) => ({ selector, message: "Hermes lacks this on at least one platform." }));

/** Code in `target` may import only the named parts of `from`. See docs/architecture.md. */
const only = (target, from, except = []) => ({ target, from, except });
const inClient = (folder, ...parts) =>
  only(`client/${folder}`, "client", [folder, "ports.ts", "constants", ...parts]);

const SHIPPED = ["client", "server", "shared"];
const zones = [
  only(SHIPPED, ["dev", "test", "bench"]),
  only(["shared", "server"], "client"),
  only(["shared", "client"], "server"),
  only(["dev", "bench"], "test"),
  only(["client/App.tsx", "client/navigation"], "client/device"),
  inClient("lib"),
  inClient("device"),
  only("client/constants", "client", ["constants"]),
  inClient("hooks", "lib"),
  inClient("components", "lib/format", "hooks/ui"),
  inClient("screens", "hooks", "components", "lib", "navigation/types.ts"),
];

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "build/", "screenshots/", "test-results/"] },
  expo,
  {
    settings: { "import/resolver": { typescript: true } },
    linterOptions: { reportUnusedDisableDirectives: "error" },
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      "no-restricted-imports": ["error", { paths: [WEAK_RANDOM] }],
      "no-restricted-properties": ["error", { object: "Math", property: "random" }],
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      // TypeScript checks these, and far faster.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["{bench,client,dev,server,shared}/**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/explicit-module-boundary-types": "error" },
  },
  {
    files: ["client/**", "shared/**"],
    rules: {
      "no-console": "error",
      "no-restricted-globals": ["error", "__DEV__", "Buffer"],
      "no-restricted-syntax": ["error", ...NOT_IN_HERMES],
    },
  },
  {
    files: ["client/lib/**", "shared/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react", "react-*", "@react-*", "expo", "expo-*", "@expo/*"] },
      ],
    },
  },
  // Playwright reads a fixture's needs from its first parameter, even when it has none.
  { files: ["test/{e2e,screenshots}/**"], rules: { "no-empty-pattern": "off" } },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
]);
