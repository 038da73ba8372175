import alarms from "./alarms.json";
import common from "./common.json";
import editor from "./editor.json";
import quests from "./quests.json";
import ringing from "./ringing.json";
import simple from "./simple.json";
import sounds from "./sounds.json";
import time from "./time.json";
import warnings from "./warnings.json";

export const en = {
  alarms,
  common,
  editor,
  quests,
  ringing,
  simple,
  sounds,
  time,
  warnings,
};
