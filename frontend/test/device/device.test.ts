import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { mod37_36 } from 'cdigit';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { restartDevice } from '.';

test.each([1, 2])(
  'a restart keeps saved rows and drops an unfinished save (install %i)',
  async () => {
    const before = await openDatabaseAsync('site.db');
    await before.execAsync('CREATE TABLE tubes (code TEXT)');
    await before.runAsync('INSERT INTO tubes VALUES (?)', ['saved']);
    await before.execAsync('BEGIN');
    await before.runAsync('INSERT INTO tubes VALUES (?)', 'unfinished');

    restartDevice();

    await expect(before.execAsync('COMMIT')).rejects.toThrow('closed');
    const after = await openDatabaseAsync('site.db');
    expect(await after.getAllAsync('SELECT code FROM tubes')).toEqual([{ code: 'saved' }]);
  },
);

test('hashes and check characters are really computed', async () => {
  expect(await digestStringAsync(CryptoDigestAlgorithm.SHA256, 'tube')).toBe(
    bytesToHex(sha256(utf8ToBytes('tube'))),
  );
  expect(mod37_36.validate('TUB000001O')).toBe(true);
});
