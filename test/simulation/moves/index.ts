import { wallChangeAfter } from "../model/calendar";
import * as edits from "./edits";
import * as mishaps from "./mishaps";
import * as waking from "./waking";

const openApp = (life) => life.openApp();

const inApp = (move) => async (life) => {
  life.scheduler.deliverNews();
  await life.run();
  life.check();
  if (life.appRuns || (await life.openApp())) await move(life);
};

const MISHAPS = [
  [3, mishaps.kill],
  [2, mishaps.reboot],
  [2, mishaps.setClock],
  [1, mishaps.travel],
  [1, mishaps.changePermission],
  [2, mishaps.breakStorage],
  [1, mishaps.corrupt],
  [1.5, mishaps.breakScheduler],
  [0.7, mishaps.forceStop],
  [1, mishaps.call],
  [1, waking.leaveApp],
  [3, openApp],
];

const IN_SILENCE = [
  ...MISHAPS,
  [65, waking.sleep],
  [7, inApp(edits.add)],
  [5, inApp(edits.edit)],
  [4, inApp(edits.toggle)],
  [2, inApp(edits.remove)],
  [2, inApp(edits.changeAsItFires)],
  [2, inApp(edits.nap)],
  [2, inApp(edits.skip)],
  [1.5, inApp(edits.move)],
  [1, inApp(edits.pause)],
  [0.5, inApp(edits.changeDefaults)],
  [0.5, waking.pressVolumeDown],
];

const AT_SUNRISE = [
  ...IN_SILENCE,
  [15, inApp(waking.tapSunrise)],
  [15, inApp(waking.getUpEarly)],
];

const AT_CHECK = [...MISHAPS, [30, inApp(waking.passCheck)], [20, waking.doze]];

const BEFORE_CLOCKS_CHANGE = [...IN_SILENCE, [150, inApp(edits.edit)]];

const WHILE_RINGING = [
  ...MISHAPS,
  [30, inApp(waking.finishChain)],
  [6, inApp(waking.solveStep)],
  [3, inApp(waking.touch)],
  [2, inApp(waking.sendStaleEvent)],
  [6, waking.doze],
  [4, waking.sleepThrough],
  [3, waking.pressVolumeDown],
  // A tap that was on its way when the ringing screen came up.
  [0.5, inApp(edits.edit)],
  [0.5, inApp(edits.remove)],
];

function movesFor({ model, phone }) {
  if (model.ring) return WHILE_RINGING;
  if (phone.sound?.kind === "check") return AT_CHECK;
  if (phone.sound) return AT_SUNRISE;
  const { now, zone } = model.time;
  return wallChangeAfter(now, zone) ? BEFORE_CLOCKS_CHANGE : IN_SILENCE;
}

/** Does one thing that a sleeper or their phone might, then asks the model. */
export async function makeMove(life) {
  const { dice, model } = life;
  if (!life.isHealthy && dice.chance(0.2)) await mishaps.mend(life);
  if (dice.chance(0.1)) mishaps.planKill(life);
  const corrects = !model.time.isRight && dice.chance(0.3);
  await (corrects ? mishaps.setClock : dice.weighted(movesFor(life)))(life);
  life.interference = null;
  life.check();
}
