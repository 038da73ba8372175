import about from "./about.json";
import alarms from "./alarms.json";
import builder from "./builder.json";
import camera from "./camera.json";
import codes from "./codes.json";
import common from "./common.json";
import editor from "./editor.json";
import math from "./math.json";
import object from "./object.json";
import qr from "./qr.json";
import quests from "./quests.json";
import ringing from "./ringing.json";
import settings from "./settings.json";
import shake from "./shake.json";
import simple from "./simple.json";
import sounds from "./sounds.json";
import sunrise from "./sunrise.json";
import time from "./time.json";
import warnings from "./warnings.json";
import welcome from "./welcome.json";

export const en = {
  about,
  alarms,
  builder,
  camera,
  codes,
  common,
  editor,
  math,
  object,
  qr,
  quests,
  ringing,
  settings,
  shake,
  simple,
  sounds,
  sunrise,
  time,
  warnings,
  welcome,
};
