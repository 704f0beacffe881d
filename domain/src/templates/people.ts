import type { Random } from '../core/random';

// A seed picks by place in these lists, so a change to them would change questions that have been answered.
const WOMEN =
  `Aisha Amara Amy Anita Aoife Beth Bola Carys Chloe Dana Eilidh Elena Erin Farah Fatima Gemma Grace Hana
  Imani Ioana Isla Jade Kasia Keisha Leah Leila Mei Megan Nadia Niamh Priya Rosa Ruth Sian Simran Sofia Tara Yasmin
  Zainab Zoe`.split(/\s+/);
const MEN =
  `Aaron Abdi Adam Ali Andrei Arjun Ben Callum Carlos Chidi Connor Dafydd Dan Dev Dylan Emeka Euan Femi Gareth
  Hamza Harjit Idris Imran Jack Jamal Kofi Kwame Leon Liam Luis Marek Nathan Omar Owen Piotr Ravi Rhys Sean Tom
  Wei`.split(/\s+/);
const SURNAMES =
  `Adeyemi Ahmed Begum Brown Campbell Chen Clarke Costa Davies Evans Fraser Hughes Hussain Jones Kelly Khan
  Lewis Mensah Murphy Nowak Okafor Patel Popescu Reid Shah Smith Taylor Walker Williams Wilson`.split(/\s+/);
const TOWNS =
  `Aberdeen Bangor Belfast Birmingham Bradford Bristol Cardiff Carlisle Coventry Derby Dundee Exeter Glasgow
  Hull Inverness Leeds Leicester Liverpool Luton Newport Newry Norwich Plymouth Sheffield Swansea York`.split(
    /\s+/,
  );

const SUFFIXES = ['', '2', '3'];

/** Three people and three towns, as `name`, `he`, `town`, `name2` and so on. */
export function castOf(random: Random): [string, string][] {
  // Names that begin alike are easy to confuse.
  const taken = new Set<string>();
  function pick(kind: string, from: string[]): string {
    const word = from[Math.floor(random() * from.length)] ?? '';
    return taken.size < taken.add(kind + word.charAt(0)).size ? word : pick(kind, from);
  }
  return SUFFIXES.flatMap((suffix) => {
    const person =
      random() < 1 / 2
        ? { name: pick('name', WOMEN), he: 'she', him: 'her', his: 'her' }
        : { name: pick('name', MEN), he: 'he', him: 'him', his: 'his' };
    const words = { ...person, surname: pick('surname', SURNAMES), town: pick('town', TOWNS) };
    return Object.entries(words).map(([name, word]): [string, string] => [name + suffix, word]);
  });
}
