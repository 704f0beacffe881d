number: 610/6459/2
title: GQA Level 2 NVQ for the Installation of Photovoltaic Panels
body: GQA Qualifications Limited
level: "2"
sector: 5
