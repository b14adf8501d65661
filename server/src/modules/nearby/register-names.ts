/** What a listing's name says about it. Anything unrecognized is `private`, as most estates are. */
export type ListingType = 'public' | 'minor' | 'private';

const MAX_TITLE_WORD_COUNT = 6;

const RESIDENCE_PATTERN =
  /\b(?<!(Opera|State|Court|Meeting|Customs?|Light) )(Houses?|Homes?|Homestead|Residences?|Residential|Cottages?|Cabin|Bungalow|Mansion|Manor|Villa|Estates?|Farm|Farmstead|Farmhouse|Ranch|Plantation|Apartments?|Flats|Duplex|Rowhouses?|Terrace|Subdivision)\b/;

/** Addresses, inventory numbers, abbreviations and inverted or compound names. */
const UNSPEAKABLE_PATTERN = /[\d#,;:/"]|--| - |\b(No|Co|Inc|Bldg)\b|\b[A-Z]{3,}\b|Archa?eolog/;

/** Many of these monuments were taken down and are still listed. */
const REMOVED_MONUMENT_PATTERN = /Confederate|(Lee|Jackson|Davis|Columbus) (Monument|Statue)/;

const PUBLIC_PATTERN =
  /\b(Bridge|Viaduct|Aqueduct|Canal|Dam|Park|Gardens|Square|Common|Pier|Lighthouse|Light|Capitol|Courthouse|(Opera|State|Court|Meeting|Customs?|Light) House|(City|Town) Hall|Library|Museum|Observatory|Theater|Theatre|Auditorium|Stadium|Coliseum|Monument|Memorial|Statue|Fountain|Carousel|Depot|Terminal|(Union|Railroad|Railway|Passenger|Light) Station|Battlefield|Historic (District|Site))$|^Fort \S+$|\b(Cathedral|Basilica|Museum of)\b/;

const MINOR_PATTERN =
  /\b(Church|Chapel|Temple|Synagogue|School|College|University|Academy|Hotel|Inn|Mill|Bank|Building|Armory|Cemetery|Market|Hospital|Post Office|Firehouse|Factory|Brewery|Tower)\b/;

/** Drops the register's filing notes and restores the order of "Post Office, Old". */
export function formatListingTitle(name: string): string {
  return name
    .replaceAll(/\s*[([].*?([)\]]|$)/g, '')
    .replace(/-Catholic$/, '')
    .replace(/^(.+), (The|Old)$/, '$2 $1')
    .replaceAll('&', ' and ')
    .replaceAll(/\s+/g, ' ')
    .trim();
}

export function classifyListing(title: string): ListingType {
  const isSpeakable =
    !UNSPEAKABLE_PATTERN.test(title) && title.split(/[ -]/).length <= MAX_TITLE_WORD_COUNT;
  if (!isSpeakable || RESIDENCE_PATTERN.test(title) || REMOVED_MONUMENT_PATTERN.test(title)) {
    return 'private';
  }
  if (PUBLIC_PATTERN.test(title)) return 'public';
  return MINOR_PATTERN.test(title) ? 'minor' : 'private';
}
