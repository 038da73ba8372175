import { zoneNamed } from "../../phone/zones";

/** Monday 11 January 2027, an hour before the tests' usual alarm. */
export const aContext = ({
  now = "2027-01-11T06:00Z",
  zone = "UTC",
  pause = null,
} = {}) => ({
  now: Date.parse(now),
  zone: zoneNamed(zone),
  pause,
  journal: [],
});
