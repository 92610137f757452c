import about from './about.json';
import assistant from './assistant.json';
import backup from './backup.json';
import common from './common.json';
import customers from './customers.json';
import documents from './documents.json';
import jobs from './jobs.json';
import media from './media.json';
import payments from './payments.json';
import pdf from './pdf.json';
import pricing from './pricing.json';
import profile from './profile.json';
import settings from './settings.json';
import signature from './signature.json';
import spelling from './spelling.json';
import storage from './storage.json';
import templates from './templates.json';

export const en = {
  about,
  assistant,
  backup,
  common,
  customers,
  documents,
  jobs,
  media,
  payments,
  pdf,
  pricing,
  profile,
  settings,
  signature,
  spelling,
  storage,
  templates,
};
