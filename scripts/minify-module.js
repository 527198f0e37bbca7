/**
 * Metro's minifier, with one order of short names for every module. By default Terser picks a new order for each, so
 * that the same code is spelled differently across the bundle and gzip compresses it less.
 */
const { getDefaultConfig } = require('expo/metro-config');

const minifyWithTerser = require(getDefaultConfig(process.cwd()).transformer.minifierPath);

const LETTERS = 'etnrioaslucdfhpmgvybwxkjqzETNRIOASLUCDFHPMGVYBWXKJQZ';

/** Returns a distinct identifier for each non-negative `index`. Terser skips those that are reserved words. */
function getIdentifier(index) {
  const prefix = index < LETTERS.length ? '' : getIdentifier(Math.floor(index / LETTERS.length) - 1);
  return prefix + LETTERS[index % LETTERS.length];
}

module.exports = (options) => {
  const mangle = { ...options.config.mangle, nth_identifier: { get: getIdentifier } };
  return minifyWithTerser({ ...options, config: { ...options.config, mangle } });
};
