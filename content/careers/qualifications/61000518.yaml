number: 610/0051/8
title: GQA Level 2 NVQ Diploma in Wall and Floor Tiling (Construction)
body: GQA Qualifications Limited
level: "2"
sector: 5
