// Checks that the files of the Android and iOS projects parse, and that what they reference exists.
import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { chdir, execPath } from 'node:process';
import { test } from 'node:test';

import configPlugins from 'expo/config-plugins.js';

const { IOSConfig, XML } = configPlugins;

chdir(path.join(import.meta.dirname, '../apps/mobile'));

// Git's list omits Pods and build output.
const projectFiles = execFileSync('git', ['ls-files', 'android', 'ios']).toString().split('\n');

function listFiles(pattern) {
  const files = projectFiles.filter((file) => pattern.test(file));
  assert.ok(files.length > 0, `no file matches ${pattern}`);
  return files;
}

/** Returns the first capture group of each match of `pattern` in `file`. */
function findMatches(file, pattern) {
  return Array.from(readFileSync(file, 'utf8').matchAll(pattern), (match) => match[1]);
}

function listXcodeObjects(type) {
  const { objects } = IOSConfig.XcodeUtils.getPbxproj(path.resolve()).hash.project;
  // The parser stores each object's comment beside it as a string.
  return Object.values(objects[type]).filter((object) => typeof object !== 'string');
}

/** Returns names such as `color/app_primary`. */
async function listAndroidResources() {
  const names = [];
  for (const file of listFiles(/\/res\//)) {
    const [directoryType] = path.basename(path.dirname(file)).split('-');
    if (directoryType !== 'values') {
      names.push(`${directoryType}/${path.parse(file).name}`);
      continue;
    }
    const { resources } = await XML.parseXMLAsync(readFileSync(file, 'utf8'));
    for (const type of ['color', 'string', 'style']) {
      names.push(...(resources[type] ?? []).map((element) => `${type}/${element.$.name}`));
    }
  }
  return names;
}

function checkReleaseEnvironment(platform, env) {
  const script = path.join(import.meta.dirname, 'checkReleaseEnvironment.mjs');
  return spawnSync(execPath, [script, platform], { env, encoding: 'utf8' });
}

function buildReleaseEnvironment(overrides = {}) {
  const entries = findMatches('.env.example', /^(\w+)=/gm).map((name) => [name, '1']);
  return {
    ...Object.fromEntries(entries),
    EXPO_PUBLIC_API_URL: 'https://degul.test',
    ...overrides,
  };
}

test('XML files and property lists are well formed', async () => {
  for (const file of listFiles(/\.(xml|plist|entitlements|xcprivacy|storyboard|xcscheme)$/)) {
    await assert.doesNotReject(XML.parseXMLAsync(readFileSync(file, 'utf8')), file);
  }
});

test('Android resource references resolve', async () => {
  const resources = await listAndroidResources();
  // AppCompat's own resources start with abc_.
  const referencePattern = /@((?:color|drawable|mipmap|string|style|xml)\/(?!abc_)[\w.]+)/g;

  for (const file of listFiles(/\.xml$/)) {
    for (const reference of findMatches(file, referencePattern)) {
      assert.ok(resources.includes(reference), `${file} references missing @${reference}`);
    }
  }
});

test('the Xcode project references existing files', () => {
  for (const reference of listXcodeObjects('PBXFileReference')) {
    if (reference.sourceTree === '"<group>"') {
      const file = path.join('ios', IOSConfig.XcodeUtils.unquote(reference.path));
      const isGeneratedByCocoaPods = file.includes('Pods');
      assert.ok(isGeneratedByCocoaPods || existsSync(file), `${file} is missing`);
    }
  }
});

test("the Xcode project's scripts have valid syntax", () => {
  for (const phase of listXcodeObjects('PBXShellScriptBuildPhase')) {
    const { status, stderr } = spawnSync('bash', ['-n'], { input: JSON.parse(phase.shellScript) });
    assert.equal(status, 0, `${phase.name}: ${stderr}`);
  }
});

test('the asset catalog references existing images', () => {
  for (const file of listFiles(/\.xcassets\/.*Contents\.json$/)) {
    const { images = [] } = JSON.parse(readFileSync(file, 'utf8'));
    for (const { filename } of images) {
      assert.ok(existsSync(path.join(path.dirname(file), filename)), `${filename} is missing`);
    }
  }
});

test('every iOS permission is explained in every language', () => {
  const keyPattern = /(NS\w+UsageDescription)/g;
  const expectedKeys = findMatches('ios/Degul/Info.plist', keyPattern).sort();

  for (const file of listFiles(/InfoPlist\.strings$/)) {
    assert.deepEqual(findMatches(file, keyPattern).sort(), expectedKeys);
  }
});

for (const platform of ['ios', 'android']) {
  test(`.env.example lists every variable of an ${platform} release build`, () => {
    const { status, stderr } = checkReleaseEnvironment(platform, buildReleaseEnvironment());

    assert.equal(status, 0, stderr);
  });
}

test('a release build fails without a signing key', () => {
  const env = buildReleaseEnvironment({ ANDROID_KEYSTORE_PATH: '' });

  const { status, stderr } = checkReleaseEnvironment('android', env);

  assert.equal(status, 1);
  assert.match(stderr, /ANDROID_KEYSTORE_PATH must be set/);
});

test('a release build fails with a cleartext API URL', () => {
  const env = buildReleaseEnvironment({ EXPO_PUBLIC_API_URL: 'http://degul.test' });

  const { status, stderr } = checkReleaseEnvironment('ios', env);

  assert.equal(status, 1);
  assert.match(stderr, /EXPO_PUBLIC_API_URL must be an https URL/);
});
