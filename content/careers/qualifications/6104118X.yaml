number: 610/4118/X
title: VTCT Skills Level 3 Certificate in Assessing Vocational Achievement
body: VTCT Skills
level: "3"
sector: 13
