import { system } from '../support/system';

const executors = new Map<string, (body: object) => Promise<void>>();

export const defineTask = (name: string, executor: (body: object) => Promise<void>) =>
  void executors.set(name, executor);

export const isTaskRegisteredAsync = async (name: string) => system.locationTask?.name === name;

/** What the system does with a fix: it runs the registered task, or drops one left undefined. */
export const deliverToTask = async (locations: object[]) => {
  const executor = executors.get(system.locationTask?.name);
  if (executor) await executor({ data: { locations }, error: null });
  else system.locationTask = null;
};
