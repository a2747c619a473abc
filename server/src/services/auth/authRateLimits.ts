import type { RateLimit } from '../rateLimits.js';

const QUARTER_HOUR_SECONDS = 900;
const HOUR_SECONDS = 3_600;
const DAY_SECONDS = 86_400;

// The limits per IP address are high because the families of a group share their club's Wi-Fi.
export const AUTH_RATE_LIMITS = {
  signUpsPerIp: { name: 'sign_up_ip', maxRequestCount: 600, windowSeconds: HOUR_SECONDS },
  codeRequestsPerIp: { name: 'code_request_ip', maxRequestCount: 600, windowSeconds: HOUR_SECONDS },
  codeRequestsPerEmail: {
    name: 'code_request_email',
    maxRequestCount: 20,
    windowSeconds: DAY_SECONDS,
  },
  codeAttemptsPerIp: {
    name: 'code_attempt_ip',
    maxRequestCount: 1_200,
    windowSeconds: HOUR_SECONDS,
  },
  emailCorrectionsPerUser: {
    name: 'email_correction',
    maxRequestCount: 10,
    windowSeconds: HOUR_SECONDS,
  },
  passwordFailuresPerIp: {
    name: 'password_failure_ip',
    maxRequestCount: 300,
    windowSeconds: QUARTER_HOUR_SECONDS,
  },
  passwordFailuresPerEmail: {
    name: 'password_failure_email',
    maxRequestCount: 10,
    windowSeconds: QUARTER_HOUR_SECONDS,
  },
} satisfies Record<string, RateLimit>;
