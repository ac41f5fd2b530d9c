/** Gives the device a zone whose offset, in minutes, changes at one moment. */
export function setZone(before, after = before, at = '2027-01-01T00:00Z') {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockImplementation(function (this: Date) {
    return this.getTime() < Date.parse(at) ? -before : -after;
  });
}
