export const SAMPLE_OPENINGS = [
  {
    originArea: 'Ashgrove Park and Ride',
    destinationArea: 'Downtown, Market St',
    schedule: 'Monday to Friday. Leaves at 6:50 am and returns at 4:45 pm.',
    seatsOpen: 2,
    contactNote: 'Call (540) 555-0142 and ask about van 14. Your first week is free.',
    ageDays: 1,
    remainingDays: 29,
  },
  {
    originArea: 'Cedar Hollow',
    destinationArea: 'University Heights',
    schedule: 'Tuesday to Thursday. Leaves at 7:20 am and returns at 5:15 pm.',
    seatsOpen: 1,
    contactNote:
      'Email vanpool@example.org with "Van 31" in the subject. Part-time riders welcome.',
    ageDays: 3,
    remainingDays: 18,
  },
  {
    originArea: 'Stonebridge and Millbrook',
    destinationArea: 'Foundry Hill industrial park',
    schedule: 'Monday to Thursday, early shift. Leaves at 5:10 am and returns at 4:30 pm.',
    seatsOpen: 4,
    contactNote:
      'Call (540) 555-0117 or email vanpool@example.org. The group also needs a backup driver, who rides at half fare.',
    ageDays: 6,
    remainingDays: 39,
  },
  {
    originArea: 'Kingsbury Park and Ride',
    destinationArea: 'Southbank medical campus',
    schedule: 'Monday to Friday, evening shift. Leaves at 2:05 pm and returns at 11:30 pm.',
    seatsOpen: 3,
    contactNote: 'Call (540) 555-0163 on weekdays before noon. The van has a wheelchair lift.',
    ageDays: 11,
    remainingDays: 12,
  },
];
