number: 603/4136/1
title: iCQ Level 5 Diploma in Leadership and Management for Adult Care
body: iCan Qualifications Limited
level: "5"
sector: 1
