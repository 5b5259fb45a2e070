import { expect, it } from 'vitest';
import { formatPairingCode, parseServerUrl } from './pairing-input';

it.each([
  ['k7qm4xw2', 'K7QM-4XW2'],
  [' K7QM – 4XW2\n', 'K7QM-4XW2'],
  ['K7QM-', 'K7QM'],
  ['K7QM-4XW2Z', 'K7QM-4XW2'],
])('formats the code %j as %s', (text, expected) => {
  expect(formatPairingCode(text)).toBe(expected);
});

it.each([
  ['panokeep.example', 'https://panokeep.example'],
  [' https://panokeep.example/api/ ', 'https://panokeep.example/api'],
  ['http://localhost:4000', 'http://localhost:4000'],
  ['http://192.168.1.20:4000', 'http://192.168.1.20:4000'],
])('reads the server address %j as %s', (text, expected) => {
  expect(parseServerUrl(text)).toBe(expected);
});

it.each([
  '',
  'north lens',
  'http://panokeep.example',
  'http://10.0.0.1.panokeep.example',
  'ftp://panokeep.example',
  'https://user:secret@panokeep.example',
])('refuses the server address %j', (text) => {
  expect(parseServerUrl(text)).toBeNull();
});
