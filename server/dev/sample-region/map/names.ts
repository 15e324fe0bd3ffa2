import type { Random } from '../random.ts';

const splitWords = (text: string) => text.trim().split(/\s+/);

const PROPER_NAMES = splitWords(`
  Adams Albany Allen Amherst Arlington Auburn Augusta Baldwin Bancroft Barton Bedford Bennett
  Berkeley Boyd Bradford Bristol Brunswick Bryant Calvert Cambridge Camden Carlisle Carroll Carver
  Chandler Chatham Chester Clark Clay Clifton Colfax Concord Crawford Dalton Dawson Decatur
  Delaware Denton Devon Dorset Douglas Dover Dunbar Edison Ellis Emerson Essex Everett Fenwick
  Fillmore Fletcher Floyd Fulton Gibson Gordon Graham Grant Greeley Hamilton Hampton Hancock
  Hanover Harding Harrison Hayes Henry Holmes Hudson Irving Jackson Kendall Kent Lafayette Lambert
  Lawrence Lexington Lincoln Logan Lowell Madison Marshall Mason Mercer Monroe Morgan Nelson Newton
  Norwood Oxford Palmer Parker Pembroke Perry Pierce Porter Preston Putnam Quincy Raleigh Randolph
  Russell Salem Sheridan Sherman Somerset Spencer Stanton Stuart Sumner Taylor Trenton Tyler
  Vernon Wallace Warren Warwick Webster Wheeler Whitman Wilson Windsor Winslow
  Abbott Alden Alton Archer Atwood Avery Bailey Baker Ballard Banks Barnes Baxter Beacon Bell Benton
  Bishop Blair Blake Boone Bowman Brady Brewer Brooks Burke Burton Butler Byrd Cabot Caldwell
  Campbell Carson Carter Chapel Church Clinton Cole College Collins Columbia Conway Cooper Cornell
  Crosby Curtis Dakota Davis Dayton Dean Depot Dewey Dexter Dixon Drake Dudley Duncan Eaton Edwards
  Elliott Erie Evans Fairfax Farley Fisher Fleming Foster Fremont Fuller Gardner Garrett Gilbert
  Goodwin Granby Griffin Hale Halsey Harper Hart Harvard Hastings Hooper Hopkins Howard Hunter Huron
  Ingram Jasper Jennings Keller Kemper Kimball King Knox Lamar Landon Lewis Lyman Lyndon Manning
  Marion Maxwell Meade Milton Mitchell Montague Morris Murray Nash Newport Nichols Noble Norton Ogden
  Oliver Osborne Otis Page Payne Pearl Penn Phillips Pratt Prince Queen Ramsey Reed Regent Rhodes
  Rowan Rutledge Sanford Sawyer Scott Seneca Seward Shelby Shaw Sloan Sterling Sutton Tanner Thayer
  Tilden Tremont Turner Vance Vaughn Vine Wade Walker Walton Ward Watson Wayne Weaver Wesley Wilcox
  Willard Wright Wyatt Yale York`);

const NATURE_WORDS = splitWords(`
  Amber Apple Arbor Aspen Autumn Bay Beech Berry Birch Briar Cedar Cherry Chestnut Clover Copper
  Crystal Cypress Deer Dove Eagle Elm Falcon Fawn Fern Forest Fox Garden Green Hawk Hazel Heather
  Hickory Holly Ivy Juniper Lark Laurel Linden Locust Magnolia Maple Meadow Moss Mulberry Oak
  Orchard Pine Plum Poplar Quail Raven Robin Rock Rose Sage Silver Spring Spruce Stone Summer
  Sycamore Thorn Timber Walnut Wheat Willow Winter Wren`);

const COMPOUND_ENDINGS = splitWords(
  'brook crest croft dale field gate haven hurst mont ridge view wood',
);

const LANDFORMS = splitWords(`
  Bend Bluff Branch Chase Creek Crossing Farm Glen Grove Hill Hollow Knoll Landing Manor Mill Point
  Pond Run Trace Valley`);

export type NameGenerator = ReturnType<typeof createNameGenerator>;

/** Returns a function that never produces the same base name twice, whatever the suffix. */
export function createNameGenerator(random: Random) {
  const plainNames = [...PROPER_NAMES, ...NATURE_WORDS];
  const compoundNames = NATURE_WORDS.filter(
    (word) => word.length <= 7 && !word.endsWith('y'),
  ).flatMap((word) => COMPOUND_ENDINGS.map((ending) => word + ending));
  const twoWordNames = plainNames.flatMap((word) =>
    LANDFORMS.map((landform) => `${word} ${landform}`),
  );

  return function createName(suffixes: readonly string[]): string {
    // The older districts, whose streets end in "St" and "Ave", get the shortest names.
    const pools = suffixes.includes('Ave')
      ? [plainNames, compoundNames, twoWordNames]
      : [twoWordNames];
    const pool = pools.find((names) => names.length > 0);
    if (!pool) {
      throw new Error('The name pools are exhausted; add entries to PROPER_NAMES');
    }
    const [baseName] = pool.splice(Math.floor(random.getBetween(0, pool.length)), 1);
    return `${baseName} ${random.pickItem(suffixes)}`;
  };
}
