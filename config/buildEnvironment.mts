import { z } from 'zod';

const DEVELOPMENT_APP_ID = 'com.example.holographiccamera';

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http or https URL' });
const storeProductIdSchema = z
  .string()
  .regex(/^[a-z0-9][a-z0-9._]*$/, 'must contain only a-z, 0-9, "." and "_", as both stores accept');

const environmentSchema = z.object({
  IOS_BUNDLE_ID: z
    .string()
    .regex(/^[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)+$/, 'must be a reverse-DNS name like com.acme.camera')
    .default(DEVELOPMENT_APP_ID),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^[A-Za-z]\w*(\.[A-Za-z]\w*)+$/, 'must be a Java package name like com.acme.camera')
    .default(DEVELOPMENT_APP_ID),
  MONTHLY_PRODUCT_ID: storeProductIdSchema.default('pro_monthly'),
  YEARLY_PRODUCT_ID: storeProductIdSchema.default('pro_yearly'),
  LIFETIME_PRODUCT_ID: storeProductIdSchema.default('pro_lifetime'),
  BACKEND_URL: httpUrlSchema
    .refine((url) => !/[?#]/.test(url), 'must have no query or fragment')
    .transform((url) => url.replace(/\/+$/, ''))
    .optional(),
  TERMS_URL: httpUrlSchema.optional(),
  PRIVACY_URL: httpUrlSchema.optional(),
  META_APP_ID: z.string().regex(/^\d+$/, 'must contain only digits').optional(),
  EAS_PROJECT_ID: z.uuid('must be a UUID').optional(),
  APP_DISTRIBUTION: z
    .enum(['internal', 'store'], 'must be "internal" or "store"')
    .default('internal'),
});

export type BuildEnvironment = z.infer<typeof environmentSchema>;

type ReportIssue = (name: keyof BuildEnvironment, message: string) => void;

function checkProductIds(environment: BuildEnvironment, reportIssue: ReportIssue): void {
  const names = ['MONTHLY_PRODUCT_ID', 'YEARLY_PRODUCT_ID', 'LIFETIME_PRODUCT_ID'] as const;
  for (const name of names) {
    const firstName = names.find((other) => environment[other] === environment[name]);
    if (firstName !== name) reportIssue(name, `must differ from ${firstName}`);
  }
}

function checkStoreBuild(environment: BuildEnvironment, reportIssue: ReportIssue): void {
  for (const name of ['IOS_BUNDLE_ID', 'ANDROID_PACKAGE'] as const) {
    if (environment[name].startsWith('com.example.')) {
      reportIssue(name, 'must not be a com.example placeholder in a store build');
    }
  }
  for (const name of ['TERMS_URL', 'PRIVACY_URL'] as const) {
    if (!environment[name]) reportIssue(name, 'is required in a store build');
  }
  // Release builds of both platforms block cleartext requests.
  if (environment.BACKEND_URL?.startsWith('http:')) {
    reportIssue('BACKEND_URL', 'must use https in a store build');
  }
}

const checkedEnvironmentSchema = environmentSchema.superRefine((environment, context) => {
  const reportIssue: ReportIssue = (name, message) =>
    context.addIssue({ code: 'custom', path: [name], message });
  checkProductIds(environment, reportIssue);
  if (environment.APP_DISTRIBUTION === 'store') checkStoreBuild(environment, reportIssue);
});

/** An empty variable counts as unset. Throws one error that lists every invalid variable. */
export function parseBuildEnvironment(
  variables: Record<string, string | undefined>,
): BuildEnvironment {
  const setVariables = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const result = checkedEnvironmentSchema.safeParse(setVariables);
  if (result.success) return result.data;

  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name} (${setVariables[name] ?? 'unset'}) ${message}`;
  });
  throw new Error(['Invalid build settings:', ...lines].join('\n'));
}
