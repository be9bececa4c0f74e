const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// A module is evaluated when it is first used, which keeps the ledger libraries out of start-up.
config.transformer.getTransformOptions = async () => ({
  // Babel's module output makes 0.3 MB less bytecode than Metro's own.
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

module.exports = config;
