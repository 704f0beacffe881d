number: 600/0973/1
title: TCL Level 6 Diploma in Professional Dance
body: Trinity College London
level: "6"
sector: 9
