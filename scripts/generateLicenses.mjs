// Writes the licence of each of the app's dependencies for its Licences screen.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

const appDirectory = 'apps/mobile';

/** @param {string} directory */
function readManifest(directory) {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
}

/** @param {string} name */
function readLicense(name) {
  const directory = [`${appDirectory}/node_modules/${name}`, `node_modules/${name}`].find(
    existsSync,
  );
  const { license } = readManifest(directory);
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry));
  const text = fileName ? readFileSync(`${directory}/${fileName}`, 'utf8') : license;

  // Joins hard-wrapped lines, so that each paragraph wraps to the screen.
  const paragraphs = text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
  return { name, license, text: paragraphs.join('\n\n') };
}

const names = Object.keys(readManifest(appDirectory).dependencies).filter(
  (name) => !name.startsWith('@degul/'),
);
writeFileSync(
  `${appDirectory}/src/features/settings/licenses.json`,
  `${JSON.stringify(names.map(readLicense), null, 2)}\n`,
);
