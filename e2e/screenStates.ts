import type { AppPage } from './AppPage';
import {
  fillField,
  scrollContent,
  selectView,
  submitSheet,
  tapButton,
  waitForAnimations,
  type Step,
} from './steps';

interface ScreenState {
  readonly name: string;
  /** The query string of the dev entry. */
  readonly query: string;
  readonly steps: readonly Step[];
}

const openLiveSession = tapButton(/, Live, /);
const openEndedSession = tapButton(/, Ended, /);
const toggleSwitch: Step = (app) => app.tapElement(app.page.getByRole('switch'));

const COUNT_FOUR_STACKS = [
  openLiveSession,
  tapButton('End night'),
  (app: AppPage) => app.typeFinalStacks({ Ana: '130', Chloe: '80', Dev: '0', Elif: '75' }),
];
const countLastStacks =
  (graceText: string): Step =>
  (app) =>
    app.typeFinalStacks({ Grace: graceText, Hugo: '15' });
const RETURN_FARID = [openLiveSession, tapButton(/^Farid, Left/), tapButton('Return to table')];
const OPEN_ANA = [openLiveSession, tapButton(/^Ana, Seated/)];

function defineState(name: string, scenario: string, ...steps: Step[]): ScreenState {
  return { name, query: `?scenario=${scenario}`, steps };
}

/** Every screen and state. The screenshots and the accessibility tests both iterate over it. */
export const SCREEN_STATES: readonly ScreenState[] = [
  defineState('startup-splash', 'empty&fault=startupPending'),
  defineState('startup-unreadable', 'empty&fault=databaseUnreadable'),
  defineState('startup-too-new', 'empty&fault=databaseTooNew'),
  defineState('render-error', 'history&fault=render'),
  defineState('not-found-session', 'players1&fault=sessionNotFound', openLiveSession),
  defineState(
    'not-found-player',
    'noPlayers',
    openLiveSession,
    tapButton('Add player'),
    fillField('Name', 'Zed'),
    submitSheet('Add to game'),
    selectView('Standings'),
    tapButton(/^Zed, Seated/),
    tapButton('Undo'),
  ),

  defineState('home', 'demo'),
  defineState('home-empty', 'empty'),
  defineState('home-boundary', 'boundary'),
  defineState('home-boundary-ended', 'boundaryEnded'),
  defineState('home-negative', 'negativePot'),
  defineState(
    'home-page-error',
    'longHistory&fault=nextPage',
    scrollContent(2000),
    scrollContent(2000),
    scrollContent(2000),
  ),
  defineState('home-swiped', 'demo', (app) =>
    app.swipeElement(app.getButton(/^Boxing Day/), -110, 0),
  ),
  defineState('settings', 'empty', tapButton('Settings')),
  defineState('settings-failed', 'empty&fault=write', tapButton('Settings'), toggleSwitch),

  defineState('form-session', 'history', tapButton('New session')),
  defineState(
    'form-session-invalid',
    'empty',
    tapButton('New session'),
    fillField('Session name', ''),
    fillField('Default buy-in (optional)', '20.555'),
    tapButton('Start session'),
  ),
  defineState(
    'form-session-discard',
    'empty',
    tapButton('New session'),
    fillField('Session name', 'Friday'),
    tapButton('Back'),
  ),
  defineState(
    'form-session-failed',
    'empty&fault=write',
    tapButton('New session'),
    tapButton('Start session'),
  ),
  defineState(
    'form-session-edit',
    'boundary',
    openLiveSession,
    tapButton('Session menu'),
    submitSheet('Edit session'),
  ),

  defineState('session-empty', 'noPlayers', openLiveSession),
  ...[
    'demo',
    'players1',
    'players9',
    'players14',
    'players30',
    'boundary',
    'millions',
    'negativePot',
  ].flatMap((scenario) =>
    ['Players', 'Standings', 'Activity'].map((view) =>
      defineState(`${view.toLowerCase()}-${scenario}`, scenario, openLiveSession, selectView(view)),
    ),
  ),
  defineState('session-boundary-scrolled', 'boundary', openLiveSession, scrollContent(500)),
  defineState(
    'session-undo-toast',
    'demo',
    openLiveSession,
    tapButton('Rebuy Grace'),
    submitSheet('Save rebuy'),
    scrollContent(2000),
  ),
  defineState('session-menu', 'demo', openLiveSession, tapButton('Session menu')),
  defineState(
    'session-delete',
    'boundary',
    openLiveSession,
    tapButton('Session menu'),
    tapButton('Delete session'),
  ),

  defineState('form-add', 'noPlayers', openLiveSession, tapButton('Same players as last time')),
  defineState(
    'form-add-another',
    'players1',
    openLiveSession,
    tapButton('Add player'),
    fillField('Name', 'Ben'),
    tapButton('Add another'),
  ),
  defineState(
    'form-add-duplicate',
    'demo',
    openLiveSession,
    tapButton('Add player'),
    fillField('Name', 'ana'),
    tapButton('Add to game'),
  ),
  defineState('form-rebuy', 'demo', openLiveSession, tapButton('Rebuy Ana')),
  defineState(
    'form-rebuy-invalid',
    'demo',
    openLiveSession,
    tapButton('Rebuy Ana'),
    fillField('Amount', '1000000.01'),
  ),
  defineState(
    'form-rebuy-failed',
    'demo&fault=write',
    openLiveSession,
    tapButton('Rebuy Ana'),
    tapButton('Save rebuy'),
  ),
  defineState(
    'form-rebuy-discard',
    'demo',
    openLiveSession,
    tapButton('Rebuy Ana'),
    fillField('Amount', '75'),
    tapButton('Close'),
  ),
  defineState('form-cash-out', 'demo', openLiveSession, tapButton('Cash out Chloe')),
  defineState(
    'form-cash-out-warning',
    'demo',
    openLiveSession,
    tapButton('Cash out Chloe'),
    toggleSwitch,
    fillField('Amount', '400'),
  ),
  defineState(
    'form-cash-out-boundary',
    'boundary',
    openLiveSession,
    tapButton(/^Cash out Max/),
    fillField('Amount', '1000000.00'),
  ),
  defineState(
    'form-edit',
    'demo',
    ...OPEN_ANA,
    tapButton(/^Cash-out \$30/),
    fillField('Amount', '35'),
  ),
  defineState(
    'form-edit-full',
    'demo',
    openLiveSession,
    selectView('Activity'),
    tapButton(/^Farid, Full/),
    fillField('Amount', '95'),
  ),
  defineState(
    'form-edit-buy-in',
    'demo',
    ...OPEN_ANA,
    tapButton(/^Buy-in/),
    tapButton('Delete entry'),
  ),
  defineState('form-rename', 'demo', ...OPEN_ANA, tapButton('Rename player')),

  defineState('detail', 'demo', ...OPEN_ANA),
  defineState(
    'detail-delete-entry',
    'demo',
    ...OPEN_ANA,
    tapButton(/^Rebuy \$50/),
    tapButton('Delete entry'),
  ),
  defineState('detail-left', 'demo', openLiveSession, tapButton(/^Farid, Left/)),
  defineState('detail-returned', 'demo', ...RETURN_FARID),
  defineState('detail-removable', 'players1', ...OPEN_ANA),
  defineState('detail-remove', 'players1', ...OPEN_ANA, tapButton('Remove player')),
  defineState('detail-boundary', 'boundary', openLiveSession, tapButton(/^Maximiliana/)),
  defineState('detail-read-only', 'balanced', openEndedSession, tapButton(/^Ana, in/)),

  defineState('form-end', 'demo', ...COUNT_FOUR_STACKS),
  defineState('form-end-balanced', 'demo', ...COUNT_FOUR_STACKS, countLastStacks('65')),
  defineState(
    'form-end-failed',
    'demo&fault=write',
    ...COUNT_FOUR_STACKS,
    countLastStacks('65'),
    tapButton('End night'),
  ),
  defineState(
    'form-end-players14',
    'players14',
    openLiveSession,
    tapButton('End night'),
    fillField('Final count for Noor', '12.50'),
  ),
  defineState(
    'form-end-boundary',
    'boundary',
    openLiveSession,
    tapButton('End night'),
    fillField('Final count for محمد', '1000000.01'),
  ),
  defineState(
    'form-end-returned',
    'demo',
    ...RETURN_FARID,
    tapButton('Back'),
    tapButton('End night'),
    fillField('Final count for Farid', ''),
  ),
  defineState(
    'end-short',
    'demo',
    ...COUNT_FOUR_STACKS,
    countLastStacks('55'),
    tapButton('End night'),
  ),
  defineState(
    'end-over',
    'demo',
    ...COUNT_FOUR_STACKS,
    countLastStacks('75'),
    tapButton('End night'),
  ),
  defineState(
    'end-all-left',
    'balanced',
    openEndedSession,
    tapButton('Reopen session'),
    tapButton('End night'),
  ),

  ...['balanced', 'short', 'over', 'even', 'tie', 'boundaryEnded'].map((scenario) =>
    defineState(`tally-${scenario}`, scenario, openEndedSession),
  ),
  defineState('tally-payments', 'balanced', openEndedSession, tapButton(/payments$/)),
  defineState(
    'tally-boundary-payments',
    'boundaryEnded',
    openEndedSession,
    tapButton(/payments?$/),
  ),
  defineState('tally-copied', 'balanced', openEndedSession, tapButton('Copy summary')),
];

export async function openScreenState(
  app: AppPage,
  { name, query, steps }: ScreenState,
): Promise<void> {
  await app.page.goto(query);
  await app.page
    .getByRole(name === 'startup-splash' ? 'progressbar' : 'heading')
    .first()
    .waitFor();
  for (const step of steps) await step(app);
  await waitForAnimations(app);
}
