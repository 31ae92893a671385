const { existsSync } = require('node:fs');

const { z } = require('zod');

const REQUIRED_SETTINGS = {
  EXPO_PUBLIC_PRODUCT_LOOKUP_URL: z.url({ protocol: /^https$/, error: 'must be an https URL' }),
  EXPO_PUBLIC_CONTACT_EMAIL: z.email({ error: 'must be an email address' }),
};

if (existsSync('.env')) {
  process.loadEnvFile();
}

for (const [name, schema] of Object.entries(REQUIRED_SETTINGS)) {
  const value = process.env[name];
  const errorMessage = value ? schema.safeParse(value).error?.issues[0].message : 'is not set';
  if (errorMessage) {
    console.error(`Build setting ${name} ${errorMessage}. Set it in .env; see .env.example.`);
    process.exitCode = 1;
  }
}
