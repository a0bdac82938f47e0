export const LIMITS = {
  routePoints: 25_000,
  routeBytes: 4 * 1024 * 1024,
  bodyBytes: 256 * 1024,
  articleChars: 50_000,
  nameChars: 100,
  passwordChars: 256,
  pageRows: 500,
  codeDigits: 8,
  codeMinutes: 15,
  codeTries: 5,
  mailsPerHour: 5,
  failedSignIns: 10,
  failedSignInMinutes: 15,
  // A whole office shares one network address.
  signUpsPerAddressPerHour: 5_000,
  idleSessionDays: 90,
};
