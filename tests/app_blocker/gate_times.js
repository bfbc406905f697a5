export const START_TIME = new Date('2027-01-08T06:00:00');
export const MORNING_TIME = new Date('2027-01-08T07:00:00');
export const NIGHT_TIME = new Date('2027-01-08T21:30:00');
