// Generates the iOS and Android projects in a temporary directory and checks their configuration.
// It needs no platform SDK and compiles nothing.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe } from 'node:test';
import { fileURLToPath } from 'node:url';

import { defineAndroidChecks } from './check_native/android_checks.mjs';
import { defineIosChecks } from './check_native/ios_checks.mjs';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets/icons', 'modules', 'plugins'];

const repositoryDirectory = fileURLToPath(new URL('..', import.meta.url));
const projectDirectory = mkdtempSync(join(tmpdir(), 'dawnpost-native-'));
process.on('exit', () => rmSync(projectDirectory, { recursive: true }));

function runPackageBinary(name, args) {
    return execFileSync(join(projectDirectory, 'node_modules/.bin', name), args, {
        cwd: projectDirectory,
        encoding: 'utf8',
        env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
}

function runAutolinking(command, platform) {
    const args = [command, '--platform', platform, '--json'];
    return JSON.parse(runPackageBinary('expo-modules-autolinking', args));
}

function getProjectPath(...segments) {
    return join(projectDirectory, ...segments);
}

function readProjectFile(...segments) {
    return readFileSync(getProjectPath(...segments), 'utf8');
}

for (const inputPath of PREBUILD_INPUTS) {
    cpSync(join(repositoryDirectory, inputPath), getProjectPath(inputPath), { recursive: true });
}
symlinkSync(join(repositoryDirectory, 'node_modules'), getProjectPath('node_modules'));
// Without the leading "./", Expo reads the template path as the name of a GitHub repository.
const templatePath = './node_modules/expo/template.tgz';
runPackageBinary('expo', ['prebuild', '--no-install', '--template', templatePath]);

const appConfig = JSON.parse(readProjectFile('app.json')).expo;
const project = { appConfig, getProjectPath, readProjectFile, runAutolinking };

describe('iOS project', () => defineIosChecks(project));
describe('Android project', () => defineAndroidChecks(project));
