number: 603/1234/8
title: SFJ Awards Level 3 Diploma in Probation Practice
body: SFJ Awards
level: "3"
sector: 1
