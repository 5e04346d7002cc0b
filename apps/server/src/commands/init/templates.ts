import { SAMPLE_RATE_CARD } from '@hantar/core';
import { newToken } from '../../platform/secrets.ts';

export const OPERATOR_FILE = 'operator.yaml';
export const RATE_CARD_FILE = 'rate-card.json';

/** With no version it is refused, so nobody charges the sample rates by oversight. */
export const RATE_CARD_TEMPLATE = `${JSON.stringify({ ...SAMPLE_RATE_CARD, version: '' }, null, 2)}\n`;

export const OPERATOR_TEMPLATE = `# What your firm tells its customers. Put quotes around text that holds ": " or " #".

# Required. It is on receipts, PayNow codes, the legal pages and the scratch-card rules.
legalName:

# The email address is required.
contacts:
  email:
  phone:
  address:

# What a delivery's price covers and does not, in short phrases.
includes:
#  - 10 minutes of waiting at each stop
excludes:
#  - Carrying up stairs

# What points buy besides vouchers. 100 points are worth S$1.
merchandise:
#  - id: tote-bag
#    title: Canvas tote bag
#    costPoints: 500
#    stock: 200

# Days until each is deleted, which /privacy states. A blank keeps it as long as the account.
retentionDays:
  photos:
  notifications:
  chats:

# Both are required. Write Markdown on the lines below each, indented by two spaces.
terms: |

privacy: |
`;

export function settingsTemplate(): string {
  return `# "hantar" reads this file when it runs in this folder. An environment variable wins over it.
# Keep it secret. Put quotes around a value that holds a "#". docs/running/settings.md has the rest.
NODE_ENV=production
OPERATOR_FILE=${OPERATOR_FILE}
RATE_CARD=${RATE_CARD_FILE}

# postgres://USER:PASSWORD@HOST/DATABASE
DATABASE_URL=
# The https address at which customers reach you.
PUBLIC_URL=
# The addresses of the load balancers in front, or the word none.
TRUSTED_PROXIES=
# Where to listen. A load balancer on another machine needs 0.0.0.0, or this one's own address.
HOST=127.0.0.1
PORT=4000

# Keep SECRET with your backups. Give the keys to your fleet and your support console.
SECRET=${newToken()}
DRIVER_API_KEY=${newToken()}
SUPPORT_API_KEY=${newToken()}

SMTP_HOST=
SMTP_PORT=587
SMTP_USER=
SMTP_PASSWORD=
MAIL_FROM=

# Fill in cards, PayNow or both. Give each bridge its webhook secret.
PROCESSOR_URL=
PROCESSOR_KEY=
PROCESSOR_WEBHOOK_SECRET=${newToken()}

BANK_URL=
BANK_KEY=
BANK_WEBHOOK_SECRET=${newToken()}
PAYNOW_UEN=

# Without SMS, customers sign up by email only.
SMS_WEBHOOK_URL=
SMS_WEBHOOK_KEY=
`;
}
