import about from "./about.json";
import alarms from "./alarms.json";
import backup from "./backup.json";
import belongings from "./belongings.json";
import builder from "./builder.json";
import camera from "./camera.json";
import codes from "./codes.json";
import common from "./common.json";
import editor from "./editor.json";
import errors from "./errors.json";
import lists from "./lists.json";
import math from "./math.json";
import mornings from "./mornings.json";
import nap from "./nap.json";
import object from "./object.json";
import qr from "./qr.json";
import quests from "./quests.json";
import ringing from "./ringing.json";
import schedule from "./schedule.json";
import settings from "./settings.json";
import shake from "./shake.json";
import simple from "./simple.json";
import sounds from "./sounds.json";
import staying from "./staying.json";
import storage from "./storage.json";
import sunrise from "./sunrise.json";
import things from "./things.json";
import time from "./time.json";
import voice from "./voice.json";
import warnings from "./warnings.json";
import week from "./week.json";
import welcome from "./welcome.json";

export const en = {
  about,
  alarms,
  backup,
  belongings,
  builder,
  camera,
  codes,
  common,
  editor,
  errors,
  lists,
  math,
  mornings,
  nap,
  object,
  qr,
  quests,
  ringing,
  schedule,
  settings,
  shake,
  simple,
  sounds,
  staying,
  storage,
  sunrise,
  things,
  time,
  voice,
  warnings,
  week,
  welcome,
};
