let made = 0;

export const aCode = (name) => ({
  id: `code-${++made}`,
  name,
  payload: `wq:${String(made).padStart(32, "c0ffee")}`,
  createdAt: "2027-01-01T00:00:00.000Z",
});

export const scan = (code) => ({
  id: `scan-${++made}`,
  type: "qr",
  qrCodeId: code.id,
});

export const find = (objectClass) => ({
  id: `find-${++made}`,
  type: "object",
  objectClass,
});
