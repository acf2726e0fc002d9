import { omitEmptyParams, parseOption, type LinkParams, type ParsedLink } from '../linkParams';
import { TRACKING_PARAM_NAME } from '../readLink';
import { PARAM_CODECS, type ViewContext } from './paramCodecs';
import { formatTargetParams, parseTargetParams, TARGET_PARAM_NAMES } from './rankingTarget';
import {
  DEFAULT_VIEW,
  OVERRIDABLE_FIELDS,
  type RankingControls,
  type RankingTarget,
  type RankingView,
} from './rankingView';

type ControlField = keyof RankingControls;

const CONTROL_FIELDS = Object.keys(PARAM_CODECS) as ControlField[];
/** Precedes the name of a parameter in `RankingView.ownChoices`. */
const OWN_PREFIX = 'own-';
const KNOWN_PARAM_NAMES = [
  ...TARGET_PARAM_NAMES,
  ...CONTROL_FIELDS.map((field) => PARAM_CODECS[field].name),
  ...OVERRIDABLE_FIELDS.map((field) => OWN_PREFIX + PARAM_CODECS[field].name),
];

function formatControl<Field extends ControlField>(
  controls: RankingControls,
  field: Field
): string {
  return PARAM_CODECS[field].format(controls[field]);
}

/** Serialises a view. Links, saved rankings and the remembered view all use this form. */
export function formatViewParams(view: RankingView): Record<string, string> {
  const params = formatTargetParams(view.target);
  for (const field of CONTROL_FIELDS) {
    const text = formatControl(view, field);
    // The default basis is a setting, which can differ where the link is opened.
    const isDefault = field !== 'basis' && text === formatControl(DEFAULT_VIEW, field);
    if (!isDefault) params[PARAM_CODECS[field].name] = text;
  }
  const ownView = { ...view, ...view.ownChoices };
  for (const field of OVERRIDABLE_FIELDS.filter((name) => name in view.ownChoices)) {
    params[OWN_PREFIX + PARAM_CODECS[field].name] = formatControl(ownView, field);
  }
  return params;
}

function parseControls<Field extends ControlField>(
  params: LinkParams,
  context: ViewContext,
  fields: readonly Field[],
  namePrefix = ''
): ParsedLink<Partial<Pick<RankingControls, Field>>> {
  const view: Partial<Pick<RankingControls, Field>> = {};
  const ignoredParams: string[] = [];
  for (const field of fields) {
    const name = namePrefix + PARAM_CODECS[field].name;
    const text = params[name];
    if (!text) continue;
    const { value, ignoredTexts } = PARAM_CODECS[field].parse(text, context);
    if (value !== undefined) view[field] = value;
    ignoredParams.push(...ignoredTexts.map((ignoredText) => `${name}=${ignoredText}`));
  }
  return { view, ignoredParams };
}

/** Lists the unknown parameters, and those that name something other than `target`. */
function listUnusedParams(params: LinkParams, target: RankingTarget | undefined): string[] {
  const targetParams: LinkParams = target ? formatTargetParams(target) : {};
  const targetIds = Object.values(targetParams).flatMap((text) => text?.split(',') ?? []);
  const isUsed = (name: string, text: string): boolean => {
    if (name === 'per') return targetParams.per !== undefined;
    if (name === 'nutrients') return text.split(',').every((id) => parseOption(id, targetIds));
    if (TARGET_PARAM_NAMES.includes(name)) return parseOption(text, targetIds) !== undefined;
    return KNOWN_PARAM_NAMES.includes(name) || TRACKING_PARAM_NAME.test(name);
  };
  return Object.entries(omitEmptyParams(params))
    .filter(([name, text]) => !isUsed(name, text))
    .map(([name, text]) => `${name}=${text}`);
}

/** Builds a whole view. A missing or invalid parameter takes its default. */
export function parseViewParams(params: LinkParams, context: ViewContext): ParsedLink<RankingView> {
  const target = parseTargetParams(params, context);
  const controls = parseControls(params, context, CONTROL_FIELDS);
  const ownChoices = parseControls(params, context, OVERRIDABLE_FIELDS, OWN_PREFIX);
  return {
    view: {
      ...DEFAULT_VIEW,
      basis: context.defaultBasis,
      ...controls.view,
      target: target ?? DEFAULT_VIEW.target,
      ownChoices: ownChoices.view,
    },
    ignoredParams: [
      ...listUnusedParams(params, target),
      ...controls.ignoredParams,
      ...ownChoices.ignoredParams,
    ],
  };
}

/** Returns `params` with another target and the same filters. */
export function replaceTargetParams(
  params: LinkParams,
  target: RankingTarget
): Record<string, string> {
  const otherEntries = Object.entries(params).filter(
    ([name]) => !TARGET_PARAM_NAMES.includes(name)
  );
  return omitEmptyParams({ ...formatTargetParams(target), ...Object.fromEntries(otherEntries) });
}
