// Exports the iOS and Android bundles, and fails when one holds code from dev/ or is too large.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../dist');
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 9_000_000;
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/?(dev|node_modules\/(leaflet|msw|signature_pad|react-native-web))\//;

function exportBundles() {
  // The Hermes compiler has no Linux build for Arm.
  const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';
  const options = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ];
  execFileSync(
    'npx',
    ['expo', 'export', '--output-dir', OUTPUT_DIRECTORY, ...options, '--source-maps'],
    {
      stdio: 'inherit',
      env: { EXPO_PUBLIC_API_URL: 'https://api.gurtok.example', ...process.env },
    },
  );
}

function readOutputJson(relativePath) {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function checkBundle(platform) {
  const bundlePath = readOutputJson('metadata.json').fileMetadata[platform].bundle;
  const { sources } = readOutputJson(`${bundlePath}.map`);
  if (!sources.includes('/app/App.tsx')) {
    throw new Error(`The source map for platform=${platform} does not list /app/App.tsx`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The bundle for platform=${platform} holds ${developmentSources.join(', ')}`);
  }
  const byteCount = fs.statSync(path.join(OUTPUT_DIRECTORY, bundlePath)).size;
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(
      `The bundle for platform=${platform} has byteCount=${byteCount}, limit=${MAX_BUNDLE_BYTES}`,
    );
  }
  console.log(`${platform}: ${byteCount} bytes, ${sources.length} modules, none from dev/`);
}

exportBundles();
PLATFORMS.forEach(checkBundle);
