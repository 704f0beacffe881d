number: 603/2898/8
title: Pearson BTEC Level 1 Award in Health and Safety in a Construction Environment
body: Pearson Education Ltd
level: "1"
sector: 5
