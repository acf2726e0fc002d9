import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build', 'phone');
const PLATFORMS = ['ios', 'android'] as const;
const ROOT_MODULE = 'app/Root.tsx';
const FORBIDDEN_DIRECTORIES = ['dev/', '__tests__/', 'scripts/'];
const FONT_EXTENSIONS = ['ttf', 'otf', 'woff', 'woff2'];
const ALLOWED_FONT_NAMES = [
  'Inter_400Regular',
  'Inter_600SemiBold',
  'Inter_700Bold',
  'Ionicons',
  // react-native-paper always imports this font.
  'MaterialCommunityIcons',
];

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const assetMapSchema = z.record(z.string(), z.object({ name: z.string(), type: z.string() }));

function readOutputFile<T>(relativePath: string, schema: z.ZodType<T>): T {
  return schema.parse(JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')));
}

function exportBundles(): void {
  const exportArguments = [
    'export',
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    `--output-dir=${OUTPUT_DIRECTORY}`,
    '--source-maps',
    '--dump-assetmap',
    // The Hermes compiler does not run on Arm Linux, and the checks do not need bytecode.
    '--no-bytecode',
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
  });
}

/** Returns the bundle's modules as POSIX paths relative to the project directory. */
function listModulePaths(bundlePath: string): string[] {
  const { sources } = readOutputFile(`${bundlePath}.map`, sourceMapSchema);
  const modulePaths = sources.map((source) => source.replaceAll('\\', '/').replace(/^\//, ''));
  if (!modulePaths.includes(ROOT_MODULE)) {
    throw new Error(`${bundlePath}.map does not list ${ROOT_MODULE}; its path format is unknown`);
  }
  return modulePaths;
}

function listModuleViolations(): string[] {
  const { fileMetadata } = readOutputFile('metadata.json', metadataSchema);
  return PLATFORMS.flatMap((platform) =>
    listModulePaths(fileMetadata[platform].bundle)
      .filter((modulePath) => FORBIDDEN_DIRECTORIES.some((prefix) => modulePath.startsWith(prefix)))
      .map((modulePath) => `The ${platform} bundle contains development module ${modulePath}`)
  );
}

function listFontViolations(): string[] {
  return Object.values(readOutputFile('assetmap.json', assetMapSchema))
    .filter(
      ({ name, type }) => FONT_EXTENSIONS.includes(type) && !ALLOWED_FONT_NAMES.includes(name)
    )
    .map(({ name, type }) => `A bundle contains unexpected font ${name}.${type}`);
}

exportBundles();
const violations = [...listModuleViolations(), ...listFontViolations()];
if (violations.length > 0) {
  console.error(violations.join('\n'));
  process.exitCode = 1;
} else {
  console.log('The iOS and Android bundles contain no development module and no unexpected font.');
}
