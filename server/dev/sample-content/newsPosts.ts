import type { NewsCategory } from '../../src/news/fields.ts';

interface SamplePost {
  ageDays: number;
  category: NewsCategory;
  title: string;
  summary: string;
  paragraphs: string[];
  /** Days from today to the event. Negative for a past event. */
  eventOffsetDays?: number;
  link?: string;
}

export const SAMPLE_POSTS: SamplePost[] = [
  {
    ageDays: 0.1,
    category: 'Event',
    title: 'Try Transit Week is almost here',
    summary:
      'Meet our team at five Park and Ride lots and pick up a free day pass for your first ride.',
    paragraphs: [
      'Curious about leaving the car at the lot? During Try Transit Week, our team will be at Ashgrove, Northgate, Millbrook, Lakemont Station and Eastfield each weekday from 6:30 to 8:30 am.',
      'Tell us where you work and we will plan your trip with you, show you where to board and hand you a free day pass. Regular riders who bring a first-time rider get a pass too.',
      'There is nothing to sign up for. Look for the blue tent near the shelter.',
    ],
    eventOffsetDays: 8,
    link: 'https://example.org/commute/try-transit-week',
  },
  {
    ageDays: 2,
    category: 'Program',
    title: 'A ride home when plans change',
    summary:
      'Registered carpoolers, vanpoolers and transit riders now get four free emergency rides home a year.',
    paragraphs: [
      'A sick child or a late meeting should not leave you stranded. If you share your commute at least twice a week, Guaranteed Ride Home pays for a taxi from work to your home or to the lot where you parked.',
      'The limit has gone up from three rides a year to four, of up to 50 miles each. Register once, then call (540) 555-0100 when you need a ride.',
    ],
    link: 'https://example.org/commute/guaranteed-ride-home',
  },
  {
    ageDays: 5,
    category: 'Website',
    title: 'A faster way to find a vanpool',
    summary: 'Openings now show seats, schedule and whom to call, all in one list.',
    paragraphs: [
      'You no longer need to fill in a form to see which vans have room. Open More, then Vanpool openings, to see every open seat in the region.',
      'Seats on popular routes often go within days. Turn on vanpool alerts under Notifications to hear about them first.',
    ],
  },
  {
    ageDays: 8,
    category: 'General',
    title: 'Northgate lot reopens after repaving',
    summary: 'All rows are open again, with brighter lights and a level path to the bus shelter.',
    paragraphs: [
      'Crews have finished repaving the Northgate lot. The work added LED lighting, four more accessible spaces and a marked walkway from the back rows to the shelter.',
      'Thank you for your patience, especially if you moved to Ashgrove for the past month.',
    ],
  },
  {
    ageDays: 11,
    category: 'Event',
    title: 'Vanpool information session at the Downtown Transit Center',
    summary: 'Learn what a seat costs, who drives and how to start a van of your own.',
    paragraphs: [
      'Join us from noon to 1 pm in the community room at Market St and 8th St. Current drivers will be there to answer questions, and you can look inside a van.',
      'Lunch is provided. To request an interpreter or another accommodation, call (540) 555-0100 at least three days ahead.',
    ],
    eventOffsetDays: 15,
    link: 'https://example.org/commute/vanpool-session',
  },
  {
    ageDays: 14,
    category: 'Program',
    title: 'Bike lockers come to Lakemont Station',
    summary: 'Twelve weatherproof lockers are ready to rent, steps from the platform.',
    paragraphs: [
      'Each locker holds one bike and a helmet, and opens with a key card. Rent is $30 for six months, plus a $20 deposit that you get back when you return the card.',
      'The open racks beside them remain free, with no reservation.',
    ],
    link: 'https://example.org/commute/bike-lockers',
  },
  {
    ageDays: 18,
    category: 'General',
    title: 'What an Air Quality Action Day means for your commute',
    summary: 'When the forecast reaches orange, a few small choices help everyone breathe easier.',
    paragraphs: [
      'An action day is called when ozone or fine particles are expected to reach levels that are unhealthy for children, older adults and people with heart or lung disease.',
      'If you can, ride transit or share a car that day, combine errands, and wait until evening to fill your tank.',
      'Turn on air quality alerts to get tomorrow’s forecast each afternoon.',
    ],
  },
  {
    ageDays: 22,
    category: 'Program',
    title: 'New vanpools get three months of help with empty seats',
    summary: 'Start with five riders, and we cover up to two empty seats while you recruit.',
    paragraphs: [
      'The hardest part of starting a vanpool is filling it. Under the VanStart program, we pay for up to two empty seats for the first three months, so the first riders never pay more than their share.',
      'Vans must start or end their trip in the Alder Falls region. Email vanpool@example.org to begin.',
    ],
    link: 'https://example.org/commute/vanstart',
  },
  {
    ageDays: 26,
    category: 'Event',
    title: 'Public meeting: more parking at Westover Station',
    summary: 'See three designs for expanding the lot, and tell us which works for you.',
    paragraphs: [
      'The Westover Station lot is often full by 7:30 am. We are studying three ways to add spaces: restriping, leasing the parcel across Westover Tpke, or building a deck.',
      'Drop in at the Westover branch library between 5 and 7 pm. If you cannot attend, the same drawings and a comment form are online.',
    ],
    eventOffsetDays: 21,
    link: 'https://example.org/commute/westover-expansion',
  },
  {
    ageDays: 31,
    category: 'Website',
    title: 'Plan the drive and the ride as one trip',
    summary:
      'The trip planner now picks a Park and Ride lot for you and gets you back to your car.',
    paragraphs: [
      'Choose to drive to a lot, and the planner compares the lots along your way, allows time to park and shows the bus or train to catch.',
      'At the end of the day, plan your trip back and it will take you to the lot where you parked.',
    ],
  },
  {
    ageDays: 36,
    category: 'General',
    title: 'Keep your car safe while it waits',
    summary: 'Five habits that take less than a minute.',
    paragraphs: [
      'Break-ins at our lots are rare, and most involve an unlocked door. Lock up, close the windows, take your keys, keep bags out of sight and park near a light if you will return after dark.',
      'To report a broken light or anything else that needs attention, call (540) 555-0111. In an emergency, call 911.',
    ],
  },
  {
    ageDays: 41,
    category: 'Program',
    title: 'Your employer may pay for your commute, tax free',
    summary: 'Transit and vanpool fares can come out of your pay before taxes.',
    paragraphs: [
      'Federal rules let employers offer transit and vanpool fares as a pre-tax benefit. Many riders save about a quarter of what they spend.',
      'Ask your benefits office whether it takes part. If it does not, we will help set up a plan at no charge.',
    ],
    link: 'https://example.org/commute/commuter-benefits',
  },
  {
    ageDays: 47,
    category: 'Event',
    title: 'Free bike checks at Belmont Station',
    summary: 'Volunteer mechanics will adjust brakes, fill tires and fit free lights.',
    paragraphs: [
      'Bring your bike to the station plaza between 7 and 9 am or between 4 and 6 pm. A check takes about ten minutes.',
      'We will also have a bus rack on hand, so you can practice loading your bike with nobody waiting behind you.',
    ],
    eventOffsetDays: -40,
  },
  {
    ageDays: 53,
    category: 'General',
    title: 'Overnight parking: what is allowed',
    summary: 'You can leave a car for up to 72 hours at most lots.',
    paragraphs: [
      'Park and Ride lots are free and meant for daily commuters, but an overnight shift or a short trip is fine. Cars left for more than 72 hours may be tagged and towed.',
      'Shared lots, such as Glenmoor Church, have their own hours. Check the notes on the lot’s page and the signs at its entrance.',
    ],
  },
  {
    ageDays: 60,
    category: 'Program',
    title: 'Cedar Hollow carpool lot adds a pickup lane',
    summary: 'A new one-way lane makes meeting your carpool quicker and safer.',
    paragraphs: [
      'Drivers can now pull up beside a covered bench without circling the rows. Please limit stops in the lane to five minutes.',
      'Cedar Hollow is for carpools and vanpools only. No bus stops there.',
    ],
  },
  {
    ageDays: 67,
    category: 'Website',
    title: 'Lot pages now list the next departures',
    summary: 'See which routes stop at a lot, and when they leave, before you set out.',
    paragraphs: [
      'Each lot’s page shows its routes and their next scheduled departures, along with the number of spaces, lighting and bike parking.',
      'Times come from the published schedule, so allow a few extra minutes in bad weather.',
    ],
  },
  {
    ageDays: 74,
    category: 'Event',
    title: 'Commuter fair at Brookhaven Community College',
    summary: 'Students and staff can compare passes, find a carpool and win a month of free rides.',
    paragraphs: [
      'Find us in the student center from 10 am to 2 pm. Bring your class or work schedule, and we will match you with people who travel at the same times.',
      'Anyone with a college ID can pick up a reduced-fare card on the spot.',
    ],
    eventOffsetDays: -62,
    link: 'https://example.org/commute/campus-fair',
  },
  {
    ageDays: 82,
    category: 'General',
    title: 'How we handle snow, ice and storms',
    summary: 'Lots with rail or express service are cleared first.',
    paragraphs: [
      'When a storm is forecast, crews treat the entrances and walkways overnight. Station lots are cleared first, then lots with express buses, then carpool lots.',
      'If a lot has to close, its page in this app says so and gives the date when it should reopen.',
    ],
  },
  {
    ageDays: 90,
    category: 'Program',
    title: 'Thank you: 1.2 million miles not driven',
    summary: 'Commuters in the program saved about 48,000 gallons of fuel last quarter.',
    paragraphs: [
      'Every shared ride counts. Last quarter, 3,400 registered commuters took transit, carpooled, vanpooled or biked in place of driving alone.',
      'The biggest gain came from the Governors Expressway corridor, where six new vanpools started.',
    ],
    link: 'https://example.org/commute/quarterly-report',
  },
  {
    ageDays: 99,
    category: 'General',
    title: 'Fairgrounds lot has closed',
    summary: 'Eastfield, the closest alternative, has plenty of room.',
    paragraphs: [
      'Our lease at the Fairgrounds has ended, and the lot is no longer available for commuter parking.',
      'If your carpool met there, try Eastfield. Call (540) 555-0100 if you would like help choosing a new meeting point.',
    ],
  },
  {
    ageDays: 108,
    category: 'Event',
    title: 'Ride along with a travel trainer',
    summary: 'New to the bus or train? Take a practice trip with us, free.',
    paragraphs: [
      'Our travel trainers will show you how to read a schedule, pay your fare, ask for a stop and make a transfer. The group leaves Fairmont Commons at 9:30 am and is back by noon.',
      'Riders who use wheelchairs or travel with a service animal are welcome. One-on-one training is available on request.',
    ],
    eventOffsetDays: -95,
    link: 'https://example.org/commute/travel-training',
  },
  {
    ageDays: 118,
    category: 'Program',
    title: 'Electric car charging at Millbrook',
    summary: 'Eight Level 2 chargers are open in the row nearest Millbrook Rd.',
    paragraphs: [
      'A workday is long enough to fill most batteries. Charging costs 18 cents per kilowatt-hour, and there is no idle fee before 7 pm.',
      'The spaces are reserved for cars that are plugged in.',
    ],
    link: 'https://example.org/commute/charging',
  },
  {
    ageDays: 129,
    category: 'Website',
    title: 'Larger text and better screen reader support',
    summary: 'We worked with riders who have low vision to make our pages easier to use.',
    paragraphs: [
      'Maps now have a matching list, colors come with words, and every page follows the text size that you set on your phone.',
      'If something still gets in your way, tell us under More, then Feedback.',
    ],
  },
  {
    ageDays: 141,
    category: 'General',
    title: 'Lost something on a van or at a lot?',
    summary: 'Found items are kept at the Downtown Transit Center for 30 days.',
    paragraphs: [
      'Call (540) 555-0125 with a description and the date. You can pick up your item at the service window on weekdays from 7 am to 6 pm. Please bring a photo ID.',
      'For something left in a vanpool, try your driver first.',
    ],
  },
  {
    ageDays: 154,
    category: 'Event',
    title: 'Tamarack River cleanup and group ride',
    summary: 'Bike the river trail with us, then help tidy the banks at Southbank.',
    paragraphs: [
      'The easy five-mile ride leaves Old Town at 9 am. Gloves, bags and snacks are provided at the finish.',
      'Children are welcome with an adult, and everyone must wear a helmet.',
    ],
    eventOffsetDays: -140,
  },
  {
    ageDays: 168,
    category: 'Program',
    title: 'Carpool for 20 days and earn a $25 gift card',
    summary: 'Our reward for people who give up driving alone is back.',
    paragraphs: [
      'If you drive alone to work now, try carpooling. Log 20 shared commutes within 90 days and we will send you a $25 gift card.',
      'Not sure whom to ride with? Our free matching service finds neighbors who work near you and keep similar hours.',
    ],
    link: 'https://example.org/commute/carpool-rewards',
  },
  {
    ageDays: 183,
    category: 'General',
    title: 'Rider survey: what you told us',
    summary: 'Lighting, shelters and later evening trips topped the list.',
    paragraphs: [
      'More than 2,100 commuters answered this year’s survey. Nine in ten would recommend Park and Ride to a coworker.',
      'You asked for brighter lots, more shelter from the rain and a later last trip from Downtown. We have shared the schedule requests with the transit planners, and lighting work begins at Northgate.',
    ],
    link: 'https://example.org/commute/survey-results',
  },
  {
    ageDays: 200,
    category: 'Website',
    title: 'Welcome to Lotline',
    summary: 'Find a lot, plan a trip and check tomorrow’s air, with no account to create.',
    paragraphs: [
      'Lotline puts the Alder Falls commuter program in your pocket. Find the nearest Park and Ride lot, plan a trip, look for a vanpool seat and choose the alerts that matter to you.',
      'We read every message that you send through Feedback, so tell us what to improve.',
    ],
  },
];
