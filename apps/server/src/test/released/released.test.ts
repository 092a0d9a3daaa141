import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { describe, expect, onTestFinished, test } from 'vitest';
import { silentWav } from '../../../../../dev/backend/instantVoice';
import { openPostgresStores } from '../../../../../dev/backend/stores';
import { version } from '../../../../../package.json';
import { clientOf } from '../client';
import { DATABASE_URL, freshSchema } from '../database';
import { startInMemory } from '../rig';

const CLIP = silentWav(20);
const [ANA, BEN] = ['ana@example.com', 'ben@example.com'];

const at = (path: string) => new URL(path, import.meta.url);
const releases = readdirSync(at('.')).filter(name => /^\d/.test(name));

async function serve(schema) {
  const stores = await openPostgresStores(schema.url);
  onTestFinished(stores.close);
  return startInMemory({ stores });
}

const layoutOf = schema =>
  schema.query(`
    SELECT concat_ws(' ', table_name, column_name, data_type, is_nullable, column_default) AS part
      FROM information_schema.columns WHERE table_schema = current_schema()
    UNION SELECT conname || ' ' || pg_get_constraintdef(oid, true)
      FROM pg_constraint WHERE connamespace = current_schema()::regnamespace
    UNION SELECT replace(indexdef, current_schema(), '')
      FROM pg_indexes WHERE schemaname = current_schema()
    ORDER BY 1`);

/** Plain statements, which load into any schema. */
async function dump(schema) {
  const [{ name }] = await schema.query('SELECT current_schema() AS name');
  return execFileSync('pg_dump', ['--inserts', '--no-owner', '--schema', name, DATABASE_URL])
    .toString()
    .replaceAll(`${name}.`, '')
    .replace(/^((--|\\|SET |SELECT pg_catalog.set_config|CREATE SCHEMA).*)?\n/gm, '');
}

describe.skipIf(!DATABASE_URL)('released databases', () => {
  test.each(releases)('that of %s is brought up to date, and loses nothing', async release => {
    const read = (name: string) => readFileSync(at(`${release}/${name}`), 'utf8');
    const { token, entitlement, mediaId, code } = JSON.parse(read('expected.json'));
    const [old, fresh] = [await freshSchema(), await freshSchema()];
    await old.query(read('schema.sql'));
    const counters = await old.query('SELECT * FROM counters ORDER BY key');
    const rig = await serve(old);
    await serve(fresh);
    expect(await layoutOf(old)).toEqual(await layoutOf(fresh));
    expect(await old.query('SELECT * FROM counters ORDER BY key')).toMatchObject(counters);

    const ana = clientOf(rig.url, token);
    expect(await ana.entitlement()).toMatchObject(entitlement);
    expect((await ana.call('GET', `/media/${mediaId}`)).bytes).toEqual(CLIP);
    await ana.speak('tea');
    expect((await ana.entitlement()).charsUsed).toBe(entitlement.charsUsed + 3);
    expect((await rig.guest.call('POST', '/auth/verify', { email: BEN, code })).status).toBe(200);
  });

  test('the one that a release records has a row in every table', async () => {
    const schema = await freshSchema();
    const { guest, codes, url, receipt } = await serve(schema);
    for (const email of [ANA, BEN]) await guest.call('POST', '/auth/code', { email });
    const verified = await guest.call('POST', '/auth/verify', { email: ANA, code: codes.get(ANA) });
    const ana = clientOf(url, verified.json.token);
    await ana.call('POST', '/receipt', { receipt: await receipt() });
    await ana.speak('Good morning');
    await ana.ask('want tea');
    const media = await ana.call('POST', '/media', CLIP);
    const entitlement = await ana.entitlement();
    expect(entitlement).toMatchObject({ active: true, charsUsed: 12, aiUsed: 1 });

    const tables = 'SELECT tablename FROM pg_tables WHERE schemaname = current_schema()';
    for (const { tablename } of await schema.query(tables))
      expect(await schema.query(`SELECT FROM ${tablename}`), tablename).not.toEqual([]);

    if (!process.env.RECORD_RELEASE) return;
    const expected = {
      token: ana.token,
      entitlement,
      mediaId: media.json.id,
      code: codes.get(BEN),
    };
    mkdirSync(at(version));
    writeFileSync(at(`${version}/schema.sql`), await dump(schema));
    writeFileSync(at(`${version}/expected.json`), JSON.stringify(expected));
  });
});
