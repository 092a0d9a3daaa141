import { defineLexicon } from '../../notation';
import { core } from './core';
import { doing } from './doing';
import { joins, patterns } from './grammar';
import { person } from './person';
import { things } from './things';
import { world } from './world';

/** Everyday Indonesian, with aku and kamu. Forms has saya and Anda. */
export const lexicon = defineLexicon({
  categories: {
    core: 'Inti',
    chat: 'Obrolan',
    'speak-up': 'Suaraku',
    safety: 'Keamanan',
    feelings: 'Perasaan',
    health: 'Kesehatan',
    body: 'Tubuh',
    care: 'Perawatan',
    people: 'Orang',
    actions: 'Kegiatan',
    'helping-words': 'Kata bantu',
    'little-words': 'Kata kecil',
    describe: 'Sifat',
    food: 'Makanan',
    home: 'Rumah',
    clothes: 'Pakaian',
    places: 'Tempat',
    'school-work': 'Sekolah, kerja',
    fun: 'Hiburan',
    nature: 'Alam',
    time: 'Waktu',
    'numbers-colours': 'Angka, warna',
  },
  words: [core, person, doing, things, world],
  patterns,
  joins,
});
