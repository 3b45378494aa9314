import type { Services } from '../src/services/Services';

/** The first start fails and the retry succeeds. */
function failFirstAudioStart(services: Services): Services {
  let hasFailed = false;
  const start = async () => {
    if (hasFailed) return services.audioEngine.start();
    hasFailed = true;
    throw new Error('scenario "failing-audio" rejects the first start');
  };
  return { ...services, audioEngine: { ...services.audioEngine, start } };
}

const SCENARIOS: Record<string, (services: Services) => Services> = {
  'failing-audio': failFirstAudioStart,
};

/** Replaces some of `services` with the stand-ins that `?scenario=<name>` asks for. */
export function applyScenario(name: string | null, services: Services): Services {
  if (name === null) return services;
  const scenario = SCENARIOS[name];
  if (!scenario)
    throw new Error(`scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, received "${name}"`);
  return scenario(services);
}
