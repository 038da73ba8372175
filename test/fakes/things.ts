let made = 0;

export const aThing = (name, fields = {}) => ({
  id: `thing-${++made}`,
  name,
  model: "mobilenet-v3-small-224",
  embedding: "ff01".repeat(512),
  createdAt: "2027-01-01T00:00:00.000Z",
  ...fields,
});

export const findThing = (thing) => ({
  id: `find-thing-${++made}`,
  type: "object",
  objectClass: "own",
  thingId: thing.id,
});
