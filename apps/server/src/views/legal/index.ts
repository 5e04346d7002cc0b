import { LEGAL_PAGES } from '@hantar/core';
import { servePlainPage } from '../../platform/http/plain-page.ts';
import type { Subject } from '../../platform/services.ts';
import { deletionPage, privacyPage, termsPage } from './pages.ts';

export const legalSubject: Subject = {
  mount({ app }, { config: { operator } }) {
    servePlainPage(app, LEGAL_PAGES.terms, termsPage(operator));
    servePlainPage(app, LEGAL_PAGES.privacy, privacyPage(operator));
    servePlainPage(app, LEGAL_PAGES.deletion, deletionPage(operator));
  },
};
