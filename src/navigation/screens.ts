/** Each screen's code runs when it is first opened, so a launch doesn't pay for screens that it never shows. */
/* eslint-disable @typescript-eslint/no-require-imports */

export const screens = {
  ClassEditor: (): typeof import('../screens/ClassEditor').ClassEditor =>
    require('../screens/ClassEditor').ClassEditor,
  ClassMove: (): typeof import('../screens/ClassMove').ClassMove =>
    require('../screens/ClassMove').ClassMove,
  CourseDetail: (): typeof import('../screens/CourseDetail').CourseDetail =>
    require('../screens/CourseDetail').CourseDetail,
  CourseEditor: (): typeof import('../screens/CourseEditor').CourseEditor =>
    require('../screens/CourseEditor').CourseEditor,
  EarlierEditor: (): typeof import('../screens/EarlierEditor').EarlierEditor =>
    require('../screens/EarlierEditor').EarlierEditor,
  Onboarding: (): typeof import('../screens/Onboarding').Onboarding =>
    require('../screens/Onboarding').Onboarding,
  Paste: (): typeof import('../screens/Paste').Paste => require('../screens/Paste').Paste,
  Progress: (): typeof import('../screens/Progress').Progress =>
    require('../screens/Progress').Progress,
  ScaleEditor: (): typeof import('../screens/ScaleEditor').ScaleEditor =>
    require('../screens/ScaleEditor').ScaleEditor,
  Schedule: (): typeof import('../screens/Schedule').Schedule =>
    require('../screens/Schedule').Schedule,
  SemesterDetail: (): typeof import('../screens/SemesterDetail').SemesterDetail =>
    require('../screens/SemesterDetail').SemesterDetail,
  SemesterEditor: (): typeof import('../screens/SemesterEditor').SemesterEditor =>
    require('../screens/SemesterEditor').SemesterEditor,
  SemesterTimetable: (): typeof import('../screens/SemesterTimetable').SemesterTimetable =>
    require('../screens/SemesterTimetable').SemesterTimetable,
  Settings: (): typeof import('../screens/Settings').Settings =>
    require('../screens/Settings').Settings,
  WhatIf: (): typeof import('../screens/WhatIf').WhatIf => require('../screens/WhatIf').WhatIf,
};
