number: 610/1230/0
title: Pearson BTEC Level 5 Higher National Diploma in Manufacturing Engineering for England
body: Pearson Education Ltd
level: "5"
sector: 4
